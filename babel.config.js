module.exports = {
    presets: ['babel-preset-expo'],
    // Expands \p{…} at build time, so validation does not rely on Hermes's tables.
    plugins: ['@babel/plugin-transform-unicode-property-regex'],
};
