module.exports = {
  presets: ["babel-preset-expo"],
  // Migrations are imported as strings, because the app bundle cannot read them from disk.
  plugins: [["inline-import", { extensions: [".sql"] }]],
};
