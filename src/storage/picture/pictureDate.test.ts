import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { cameraJpeg } from '~testing/pictures';
import { pictureDate } from './pictureDate';

const DateTimeOriginal = '2026:06:30 23:15:07';
const NOW = '2027-01-06T08:00:00Z';
const dateOf = async (exif) => pictureDate(await cameraJpeg({ exif }), NOW);

const withXmp = async (description) =>
  sharp(await cameraJpeg())
    .withXmp(
      `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
       <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" xmlns:xmp="http://ns.adobe.com/xap/1.0/"
       xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" ${description}</rdf:RDF></x:xmpmeta>`,
    )
    .toBuffer();

describe('pictureDate', () => {
  it('uses the offset that the camera wrote', async () => {
    expect(await dateOf({ DateTimeOriginal, OffsetTimeOriginal: '+02:00' })).toBe(
      '2026-06-30T21:15:07.000Z',
    );
  });

  it("reads a time without an offset in the device's zone", async () => {
    expect(await dateOf({ DateTimeOriginal })).toBe(new Date(2026, 5, 30, 23, 15, 7).toISOString());
  });

  it.each(['png', 'webp', 'avif'])('reads the date of a %s picture', async (format) => {
    const jpeg = await cameraJpeg({ exif: { DateTimeOriginal, OffsetTimeOriginal: '-04:00' } });
    const picture = await sharp(jpeg).keepExif().toFormat(format).toBuffer();
    expect(await pictureDate(picture, NOW)).toBe('2026-07-01T03:15:07.000Z');
  });

  it.each([
    '0000:00:00 00:00:00',
    '1970:01:01 00:00:03',
    '2026:13:45 10:00:00',
    '2207:05:14 13:30:00',
    'yesterday',
  ])('takes "%s" for no date', async (written) =>
    expect(await dateOf({ DateTimeOriginal: written })).toBeUndefined(),
  );

  it.each([
    '><exif:DateTimeOriginal>2026-05-14T13:30:00+02:00</exif:DateTimeOriginal></rdf:Description>',
    'photoshop:DateCreated="2026-05-14T11:30Z" xmp:CreateDate="2026-09-01T10:00:00Z"/>',
    'xmp:CreateDate="2026-05-14T13:30:00.25+02:00" xmp:ModifyDate="2026-09-01T10:00:00Z"/>',
  ])('reads XMP: %s', async (description) => {
    expect(await pictureDate(await withXmp(description), NOW)).toBe('2026-05-14T11:30:00.000Z');
  });

  it('does not take the time of a later edit for the time it was taken', async () => {
    const edited = await withXmp('xmp:ModifyDate="2026-09-01T10:00:00Z"/>');
    expect(await pictureDate(edited, NOW)).toBeUndefined();
  });

  it('finds none in a picture without one, or in other bytes', async () => {
    expect(await dateOf({})).toBeUndefined();
    expect(await pictureDate(Buffer.from('not a picture'), NOW)).toBeUndefined();
  });
});
