import type { ConfigContext } from 'expo/config';

// The phone app drops an offline copy that another build stored.
export default ({ config }: ConfigContext) => ({ ...config, extra: { builtAt: new Date().toISOString() } });
