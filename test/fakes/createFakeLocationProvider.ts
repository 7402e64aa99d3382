/** With a `position`, the permission starts as granted. Without one, the user refuses the prompt. */
export function createFakeLocationProvider(position) {
  const provider = {
    position,
    permission: position ? 'granted' : 'requestable',
    getPermission: async () => provider.permission,
    requestPermission: jest.fn(async () => {
      provider.permission = provider.position ? 'granted' : 'blocked';
      return provider.permission;
    }),
    getPosition: jest.fn(async () => ({ isApproximate: false, ...provider.position })),
  };
  return provider;
}
