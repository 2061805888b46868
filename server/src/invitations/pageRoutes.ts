export function linkPageRoutes(): void {}
