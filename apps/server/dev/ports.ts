export const DEV_PORTS = {
  api: 3000,
  studio: 5173,
  preview: 5174,
  inbox: 1080,
  smtp: 1025,
  metro: 8081,
};
