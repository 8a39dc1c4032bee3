// SCAFFOLD for studio: replace this file.
export function addStudioMovementRoutes(): void {
  // Receives (router: Router, services: Services).
}
