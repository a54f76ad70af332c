export function buildAccountQuery(userId) {
  return { path: `accounts/${userId}` };
}

export function buildProfileQuery(userId) {
  return { path: `users/${userId}` };
}
