import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';

import appJson from '../../app.json';
import packageJson from '../../package.json';
import { colors } from '../../src/theme/colors';
import { fontFamilies } from '../../src/theme/typography';
import { readText, resolvePath } from './projectFiles';

const ASSET_DIRECTORY = 'ios/Dropwise/Images.xcassets';
const infoPlist = plist.parse(readText('ios/Dropwise/Info.plist'));
const project = xcode.project(resolvePath('ios/Dropwise.xcodeproj/project.pbxproj')).parseSync();
const resourceNames = project
  .pbxResourcesBuildPhaseObj()
  .files.map(({ comment }) => comment.replace(' in Resources', ''));

it('agrees with app.json on the name', () => {
  expect(infoPlist.CFBundleDisplayName).toBe(appJson.displayName);
  expect(readText('ios/Dropwise/SceneDelegate.swift')).toContain(`ModuleName: "${appJson.name}"`);
});

it.each(['Debug', 'Release'])("has the bundle id and package.json's version in %s", (name) => {
  expect(project.getBuildProperty('PRODUCT_BUNDLE_IDENTIFIER', name)).toBe('com.dropwise.app');
  expect(project.getBuildProperty('MARKETING_VERSION', name)).toBe(packageJson.version);
});

it.each(Object.values(fontFamilies))('copies and registers the font %s', (fontFamily) => {
  expect(resourceNames).toContain(`${fontFamily}.ttf`);
  expect(infoPlist.UIAppFonts).toContain(`${fontFamily}.ttf`);
});

it("launches on the theme's background color", () => {
  const colorSet = JSON.parse(readText(`${ASSET_DIRECTORY}/AppBackground.colorset/Contents.json`));
  const { red, green, blue } = colorSet.colors[0].color.components;

  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(colors.background);
});

it('forces the dark interface style', () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
});

it('copies the launch storyboard', () => {
  expect(resourceNames).toContain(`${infoPlist.UILaunchStoryboardName}.storyboard`);
});

it('has a 1024 px app icon without an alpha channel', async () => {
  const icon = sharp(resolvePath(`${ASSET_DIRECTORY}/AppIcon.appiconset/icon.png`));

  expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

it('declares no purpose string', () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

it('ships a privacy manifest with no collected data and no tracking', () => {
  expect(resourceNames).toContain('PrivacyInfo.xcprivacy');
  expect(plist.parse(readText('ios/Dropwise/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});
