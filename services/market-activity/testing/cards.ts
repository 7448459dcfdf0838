export const milk = {
  token: 'line-1',
  name: 'milk',
  amount: '2%',
  caption: 'grocer · remaining 2',
  actionLabel: 'Got it',
};
export const eggs = { ...milk, token: 'line-2', name: 'eggs', amount: null, caption: 'grocer · remaining 1' };
