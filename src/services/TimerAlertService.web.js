/** A browser cannot schedule a notification, so the timer is announced on the page only. */
export async function scheduleTimerAlert() {}
