// SCAFFOLD for studio2: replace this file.
export function addStudioChallengeRoutes(): void {
  // Receives (router: Router, services: Services).
}
