// Runs Expo's command line with no account and no telemetry, on any system.
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY = '1';

require('expo/bin/cli');
