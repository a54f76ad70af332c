export async function seedTracking() {}
