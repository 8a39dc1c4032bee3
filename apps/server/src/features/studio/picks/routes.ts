// SCAFFOLD for studio: replace this file.
export function addStudioPickRoutes(): void {
  // Receives (router: Router, services: Services).
}
