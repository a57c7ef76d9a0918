// Draws the app's icons and its splash mark from assets/mark.svg.
const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('@playwright/test');
const {launchOptions} = require('./browser');

const BLUE = '#39B8FF';

const inProject = name => path.join(__dirname, '..', name);

const draw = async () => {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  const mark = fs.readFileSync(inProject('assets/mark.svg'), 'utf8');
  const shoot = async (name, size, background, scale) => {
    await page.setViewportSize({width: size, height: size});
    await page.setContent(
      `<body style="margin:0;overflow:hidden;background:${background}"><div style="scale:${scale}">${mark}</div>`,
    );
    await page.screenshot({path: inProject(name), omitBackground: true});
  };
  await shoot('assets/mark.png', 1024, 'none', 0.95);
  await shoot('assets/icon.png', 1024, BLUE, 1.4);
  await shoot('public/icon-192.png', 192, BLUE, 1.4);
  await shoot('public/icon-512.png', 512, BLUE, 1.4);
  // A launcher may crop this one to the middle four fifths.
  await shoot('public/icon-maskable.png', 512, BLUE, 1.1);
  await browser.close();
};

draw();
