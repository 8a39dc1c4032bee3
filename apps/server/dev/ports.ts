export const DEV_PORTS = {
  api: 3000,
  studio: 5173,
  preview: 5174,
  inbox: 1080,
  smtp: 1025,
  metro: 8081,
};

/** The address on which the API and Metro listen. A physical iPhone needs `DEV_HOST=0.0.0.0`. */
export const DEV_HOST = process.env.DEV_HOST ?? '127.0.0.1';
