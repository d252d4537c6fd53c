/**
 * The environment of Expo's dev server, for a phone that reaches this computer at `address`.
 * Offline mode is the caller's choice: in it, Expo Go on an iPhone refuses the project.
 */
export function devServerEnv(caller, address, port) {
    return {
        EXPO_NO_TELEMETRY: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: address,
        ...caller,
        EXPO_PUBLIC_API_URL: `http://${address}:${port}`,
        NODE_ENV: 'development',
    };
}
