// SCAFFOLD for studio2: replace this file.
export function addStudioHomeRoutes(): void {
  // Receives (router: Router, services: Services).
}
