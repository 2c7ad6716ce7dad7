import sharp from 'sharp';

/** Returns a JPEG image. The demo data uses it, so that only the server depends on sharp. */
export function rasterizeSvg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).jpeg({quality: 95, chromaSubsampling: '4:4:4'}).toBuffer();
}
