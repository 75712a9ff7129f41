import { PhoneDriver } from './PhoneDriver';
import { platform } from './World';

let driver: PhoneDriver;

beforeEach(async () => {
  driver = new PhoneDriver();
  await driver.endSubscription();
});

afterEach(() => driver.finish());

if (platform === 'ios') {
  test('the offer shows the price larger than any word of the trial', async () => {
    await driver.launch('/');
    await driver.sees(/^Free for 14 days/);
    const { StyleSheet } = require('react-native');
    const sizesOf = (text) =>
      driver['screen']
        .getAllByText(text)
        .map(({ props }) => StyleSheet.flatten(props.style).fontSize);
    expect(Math.max(...sizesOf(/free/i))).toBeLessThan(Math.max(...sizesOf('149,00 kr a month')));
  });

  test('an iPhone that may not buy says where to allow it', async () => {
    driver.world.store.shop.mayBuy = false;
    await driver.launch('/');
    await driver.sees(/Screen Time/);
    await driver.seesNo(/Connect to the internet/);
  });
} else {
  test('the offer leaves out a product that Google Play does not know', async () => {
    driver.world.store.shop.unknownIds = ['trench_recording_monthly'];
    await driver.launch('/');
    await driver.seesControl(/^Yearly/, { role: 'radio' });
    await driver.seesNo(/^Monthly/);
  });
}
