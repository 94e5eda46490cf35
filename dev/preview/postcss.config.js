// Expo warns about each local url() in CSS. Leaflet's belong to controls that the preview omits.
const removeLeafletImages = {
  postcssPlugin: "remove-leaflet-images",
  Declaration(declaration) {
    if (declaration.value.startsWith("url(images/")) declaration.remove();
  },
};

module.exports = { plugins: [removeLeafletImages] };
