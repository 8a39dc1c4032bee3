// SCAFFOLD for studio2: replace this file.
export function addStudioMemberRoutes(): void {
  // Receives (router: Router, services: Services).
}
