export function bookingRoutes(): void {}
