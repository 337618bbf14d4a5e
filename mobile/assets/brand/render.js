// Renders the app's icons and logo from mark.svg: npm run brand -w mobile
const path = require('node:path');
const sharp = require('sharp');
const { expo } = require('../../app.json');

const file = (name) => path.join(__dirname, name);
const paper = expo.android.adaptiveIcon.backgroundColor;

function mark(size, share, background = '#00000000') {
  const margin = Math.round((size * (1 - share)) / 2);
  return sharp(file('mark.svg'))
    .resize(size - 2 * margin)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background });
}

Promise.all([
  mark(768, 1).toFile(file('mark.png')),
  // The App Store refuses an icon with transparency.
  mark(1024, 0.8, paper).flatten({ background: paper }).removeAlpha().toFile(file('icon.png')),
  // Android's masks keep only a circle of 61 % for certain.
  mark(1024, 0.54).toFile(file('adaptive-icon.png')),
  // Android tints the status bar's icon, so it is a white shape.
  mark(96, 0.92).linear(0, 255).toFile(file('notification-icon.png')),
]);
