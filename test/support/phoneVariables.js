// Runs before the preset's setup, which would replace fetch with a native mock.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
