export const billing = {
  joinTitle: 'Join {{name}}',
  price: 'Price',
  monthly: '{{price}} a month',
  renews: 'It renews each month until you cancel it in Profile, under Subscriptions.',
  simulated: 'Purchases here are simulated: a stand-in records them, and no money moves.',
  unavailable: "Purchases aren't available on this server.",
  buy: 'Buy',
} as const;
