// Renders every committed PNG icon from the SVGs in assets/. Run it after changing one.
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/DailyMenu/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const SCALES = {'': 1, '@2x': 2, '@3x': 3};

const inApp = file => path.join(__dirname, '..', file);
const read = file => fs.readFileSync(inApp(file), 'utf8');
const render = (svg, pixels) => sharp(Buffer.from(svg)).resize(pixels, pixels);
const withMargin = (svg, margin) =>
    svg.replace(/viewBox=".*?"/, `viewBox="${-margin} ${-margin} ${1024 + 2 * margin} ${1024 + 2 * margin}"`);

async function save(file, image) {
    fs.mkdirSync(path.dirname(inApp(file)), {recursive: true});
    await image.png({compressionLevel: 9}).toFile(inApp(file));
}

async function main() {
    const square = read('assets/icon.svg');
    const rounded = square.replace('<rect', '<rect rx="228"');
    const glyph = square.replace(/<rect.*?\/>/, '');

    for (const [density, scale] of Object.entries(DENSITIES)) {
        await save(`${ANDROID}/mipmap-${density}/ic_launcher.png`, render(withMargin(rounded, 48), 48 * scale));
        // A launcher shows the middle 72 dp of an adaptive icon's 108.
        await save(`${ANDROID}/mipmap-${density}/ic_launcher_glyph.png`, render(withMargin(glyph, 256), 108 * scale));
        await save(`${ANDROID}/drawable-${density}/ic_notification.png`, render(withMargin(glyph, -128), 24 * scale));
        await save(`${ANDROID}/drawable-${density}/launch_icon.png`, render(rounded, 96 * scale));
    }
    for (const [suffix, scale] of Object.entries(SCALES)) {
        await save(`${IOS}/LaunchIcon.imageset/icon${suffix}.png`, render(rounded, 96 * scale));
        for (const source of fs.readdirSync(inApp('assets/icons')).filter(name => name.endsWith('.svg'))) {
            const file = `assets/icons/${source}`;
            await save(file.replace('.svg', `${suffix}.png`), render(read(file), 24 * scale));
        }
    }
    // The App Store refuses an icon that has an alpha channel.
    await save(`${IOS}/AppIcon.appiconset/icon.png`, render(square, 1024).removeAlpha());
    for (const pixels of [192, 512]) {
        await save(`assets/web/icon-${pixels}.png`, render(square, pixels).removeAlpha());
    }
}

main();
