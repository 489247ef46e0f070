/** One function that ends all of these subscriptions and timers. */
export const stopAll = (stops) => () => stops.forEach((stop) => stop());
