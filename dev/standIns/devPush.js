/** Delivers the pushes that the dev functions record in `devPushes`. */
export function createDevPush({ firebase, adminDatabase }) {
  let subscriber = null;

  async function getUserId() {
    await firebase.auth.authStateReady();
    return firebase.auth.currentUser?.uid ?? null;
  }

  async function listenForPushes(onReceive) {
    let lastSentAt = Date.now();
    const source = {
      path: 'devPushes',
      where: [
        ['userId', '==', await getUserId()],
        ['sentAt', '>', lastSentAt],
      ],
      orderBy: ['sentAt', 'asc'],
    };
    function deliverNewPushes(pushes) {
      for (const push of pushes.filter(({ sentAt }) => sentAt > lastSentAt)) {
        lastSentAt = push.sentAt;
        onReceive(push);
      }
    }
    return adminDatabase.subscribe(source, deliverNewPushes, console.error);
  }

  return {
    register: async () => ({ token: `dev-token-${await getUserId()}`, platform: 'ios' }),
    unregister: async () => {},

    subscribe(callbacks) {
      subscriber = callbacks;
      const subscription = listenForPushes(callbacks.onReceive);
      return () => {
        subscriber = null;
        subscription.then((unsubscribe) => unsubscribe());
      };
    },

    async simulateTap(push) {
      if (push.userId === (await getUserId())) subscriber?.onOpen(push);
    },
  };
}
