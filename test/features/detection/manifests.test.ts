import { describe, expect, it } from 'vitest';
import { readManifest } from '../../../src/features/detection/links/manifests';
import { CDN, mediaPlaylist } from './support';

const read = (...lines) => readManifest(lines.join('\r\n'), `${CDN}/film/list`);
const segment = ['#EXTINF:4.004,', 'body.mp4'];

describe('HLS', () => {
  it('tells a master’s variants from its sound and I-frame lists', () => {
    expect(
      read(
        '\ufeff# made by a packager',
        '#EXTM3U',
        '#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="a",NAME="Norsk",URI="no.m3u8"',
        '#EXT-X-I-FRAME-STREAM-INF:BANDWIDTH=1,RESOLUTION=3840x2160,URI="stills.m3u8"',
        '#EXT-X-STREAM-INF:BANDWIDTH=1,CODECS="mp4a.40.2"',
        'sound.m3u8',
        '#EXT-X-STREAM-INF:BANDWIDTH=9,RESOLUTION=1920x1080,AUDIO="a"',
        '../tall.m3u8?s=a%2Fb',
      ),
    ).toMatchObject({
      height: 1080,
      variants: [`${CDN}/tall.m3u8?s=a%2Fb`],
      renditions: ['no', 'stills', 'sound'].map((name) => `${CDN}/film/${name}.m3u8`),
    });
  });

  it('knows fragmented MP4', () => {
    expect(read('#EXTM3U', '#EXT-X-MAP:URI="body.mp4"', ...segment, ...segment, '#EXT-X-ENDLIST')).toMatchObject({
      segmentFormat: 'fmp4',
      durationSec: 8.008,
      isLive: false,
    });
  });

  it('gives a playlist that was cut short neither a length nor LIVE', () => {
    const unknown = { isLive: false, durationSec: undefined };

    expect(readManifest(mediaPlaylist([6], ''), CDN, false)).toMatchObject(unknown);
    expect(readManifest(mediaPlaylist(Array(10_000).fill(1)), CDN)).toMatchObject(unknown);
  });

  it.each([
    ['METHOD=AES-128,URI="key"', false],
    ['METHOD=SAMPLE-AES,URI="key",KEYFORMAT="identity"', false],
    ['METHOD=NONE', false],
    ['METHOD=SAMPLE-AES,URI="skd://1"', true],
    ['METHOD=SAMPLE-AES-CTR,URI="data:,",KEYFORMAT="urn:uuid:edef8ba9-79d6-4ace-a3c8-27dcd51d21ed"', true],
  ])('takes %s for DRM: %s', (key, isProtected) => {
    expect(read('#EXTM3U', `#EXT-X-KEY:${key}`, ...segment).isProtected).toBe(isProtected);
  });

  it('does not take subtitles for a video', () => {
    expect(read('#EXTM3U', '#EXTINF:60,', 'en-1.vtt').isNoVideo).toBe(true);
  });
});

describe('DASH', () => {
  const manifest = (inSet) => `<MPD type="static" mediaPresentationDuration="PT1H2M3.5S"><BaseURL>parts/</BaseURL>
    <Period><AdaptationSet>${inSet}<SegmentTemplate media="v$Number$.mp4"/><Representation height="720"/>
    </AdaptationSet></Period></MPD>`;

  it('gives its length, its quality and where its segments are', () => {
    expect(read(manifest(''))).toMatchObject({
      durationSec: 3723.5,
      height: 720,
      isProtected: false,
      partShapes: [`${CDN}/film/parts/v`],
    });
  });

  it('knows DRM', () => expect(read(manifest('<ContentProtection value="cenc"/>')).isProtected).toBe(true));
});
