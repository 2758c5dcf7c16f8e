import Constants from 'expo-constants';

/** Differs from one release to the next. */
export const release: string = Constants.expoConfig?.extra?.builtAt;

/** A phone's store installs new releases. */
export function followReleases(): void {}
