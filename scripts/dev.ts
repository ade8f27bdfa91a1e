import { spawn } from 'node:child_process';
import { startDemo } from '@/backend/demo/start';

const EXPO_PORT = 8090;

// A phone needs HOST=0.0.0.0, which opens the demo to the whole network, so that is never the default.
const demo = await startDemo({
  host: process.env.HOST,
  port: Number(process.env.PORT ?? 8080),
  dataDir: '.larder',
  settings: { allowedOrigins: [`http://localhost:${EXPO_PORT}`] },
});
console.log(`API at ${demo.url}/api/docs`);

const expo = spawn(`npx expo start --clear --port ${EXPO_PORT}`, {
  shell: true,
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_URL: demo.url, EXPO_NO_TELEMETRY: '1' },
});
// Ctrl-C reaches Expo too, and its exit closes the demo.
process.on('SIGINT', () => undefined);
expo.on('exit', () => void demo.close());
