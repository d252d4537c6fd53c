// The server and Expo's dev server, both on this computer's address in the local network.
import { networkInterfaces } from 'node:os';

import { buildServer } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { devServerEnv } from './lib/phoneEnv.mjs';
import { binOf, runNode } from './lib/run.mjs';
import { serve } from './lib/serve.mjs';

await install();
await buildServer();

function localAddress() {
    const addresses = Object.values(networkInterfaces()).flatMap((list) => list.map(({ address }) => address));
    // In this order, because containers and VPNs seldom take the range that home routers use.
    const ranges = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];
    const [found] = ranges.flatMap((range) => addresses.filter((address) => range.test(address)));
    if (found) return found;
    console.error("No local network was found. Set HOST to this computer's address as the phone sees it.");
    process.exit(1);
}

const listensEverywhere = ['0.0.0.0', '::'].includes(process.env.HOST);
const address = process.env.HOST && !listensEverywhere ? process.env.HOST : localAddress();
process.env.HOST ||= address;
process.env.PORT ||= '3000';
const env = devServerEnv(process.env, address, process.env.PORT);

// The arguments are Expo's, and the server would refuse them.
const expoArgs = process.argv.splice(2);
await serve();
console.log(`The app on the phone will call ${env.EXPO_PUBLIC_API_URL}`);
process.exitCode = await runNode([binOf('expo'), 'start', ...expoArgs], { env });
process.emit('SIGTERM');
