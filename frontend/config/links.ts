/** Both stores require this link in a release. About omits the row while it is unset. */
export const PRIVACY_POLICY_URL: string | undefined = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;
