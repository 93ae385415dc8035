// React Native gives JavaScript no key events outside text fields; see the web twin.
export function useKeyDown() {}
