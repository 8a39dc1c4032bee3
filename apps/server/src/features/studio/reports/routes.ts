// SCAFFOLD for studio2: replace this file.
export function addStudioReportRoutes(): void {
  // Receives (router: Router, services: Services).
}
