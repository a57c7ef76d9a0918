// Draws the app's icon and its splash mark from assets/mark.svg.
const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('@playwright/test');
const {launchOptions} = require('./browser');

const asset = name => path.join(__dirname, '../assets', name);

const draw = async () => {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({viewport: {width: 1024, height: 1024}});
  const mark = fs.readFileSync(asset('mark.svg'), 'utf8');
  const shoot = async (name, background, scale) => {
    await page.setContent(
      `<body style="margin:0;overflow:hidden;background:${background}"><div style="scale:${scale}">${mark}</div>`,
    );
    await page.screenshot({path: asset(name), omitBackground: true});
  };
  await shoot('mark.png', 'none', 0.95);
  await shoot('icon.png', '#39B8FF', 1.4);
  await browser.close();
};

draw();
