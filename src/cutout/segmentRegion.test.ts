import { createFakeServices } from '../../test/createFakeServices';
import { buildImage, getSubjects } from '../../test/cutoutHelpers';
import { readSample } from '../../test/samples';
import { decodeImage } from '../rendering/skiaImage';
import { segmentRegion, segmentSubjects } from './segmentSubjects';

const PHOTO_URI = 'file:///app/cache/photo.jpg';
const services = createFakeServices();

beforeAll(() => services.segmentationModel.loadModel());

test('returns only the sticker in the selection', async () => {
  const photo = { uri: PHOTO_URI, image: decodeImage(readSample('photos/desk-multiple.jpg')) };
  const { bounds } = getSubjects(await segmentSubjects(services, photo))[2];

  const subjects = getSubjects(await segmentRegion(services, photo, bounds));

  expect(subjects.map((subject) => subject.bounds)).toEqual([
    {
      x: expect.closeTo(bounds.x, -1),
      y: expect.closeTo(bounds.y, -1),
      width: expect.closeTo(bounds.width, -1),
      height: expect.closeTo(bounds.height, -1),
    },
  ]);
});

test.each([
  { x: 500, y: 500, width: 50, height: 50 },
  { x: 200.5, y: 150.5, width: 0.1, height: 0.1 },
])('finds no subject in the degenerate selection %j', async (selection) => {
  const photo = { uri: PHOTO_URI, image: buildImage(400, 300, 'brown') };

  const result = await segmentRegion(services, photo, selection);

  expect(result).toEqual({ status: 'noSubject' });
});
