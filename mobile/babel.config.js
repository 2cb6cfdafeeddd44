const PHONE = { presets: ['babel-preset-expo'] };

// A browser has no UI thread to send a worklet's source to. The preset cannot pass this option, so it leaves the plugin to us.
const WEB = {
    presets: [['babel-preset-expo', { reanimated: false }]],
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

module.exports = (api) => (api.caller((caller) => caller?.platform === 'web') ? WEB : PHONE);
