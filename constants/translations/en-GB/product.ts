export const product = {
  title: 'Product',
  offer: 'Offer',
  was: 'was {{price}}',
  unknown: 'Product not loaded yet',
  stock: { in_stock: 'In stock', low: 'Low stock' },
} as const;
