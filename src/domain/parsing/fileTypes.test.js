import { getSourceType, isParsedOnDevice } from './fileTypes';

describe('getSourceType', () => {
  it.each([
    ['song.MID', 'midi'],
    ['my.song.kar', 'midi'],
    ['song.rmi', 'midi'],
    ['song.MusicXML', 'musicxml'],
    ['song.mxl', 'mxl'],
    ['page.HEIC', 'image'],
    ['take.opus', 'audio'],
    ['score.pdf', 'pdf'],
  ])('accepts %s as %s', (fileName, sourceType) => {
    expect(getSourceType(fileName)).toBe(sourceType);
  });

  it.each(['essay.docx', 'mid', 'song.mid.exe', 'song.', ''])('rejects "%s"', (fileName) => {
    expect(getSourceType(fileName)).toBeNull();
  });
});

it('parses only MIDI and MusicXML on the device', () => {
  const sourceTypes = ['audio', 'pdf', 'musicxml', 'mxl', 'xml', 'midi', 'image'];
  expect(sourceTypes.filter(isParsedOnDevice)).toEqual(['musicxml', 'mxl', 'xml', 'midi']);
});
