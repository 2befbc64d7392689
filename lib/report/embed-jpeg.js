import { copyStringIntoBuffer, PDFStream } from '@cantoo/pdf-lib';

const STREAM_SUFFIX = '\nendstream';

/**
 * pdf-lib saves a stream one byte at a time. Without a JIT compiler, that loop
 * takes most of a build's JavaScript time, so this stream copies in one call.
 */
class JpegStream extends PDFStream {
    constructor(dict, bytes) {
        super(dict);
        this.bytes = bytes;
        this.updateDict();
        this.prefix = `${dict}\nstream\n`;
    }

    getContentsSize() {
        return this.bytes.length;
    }

    sizeInBytes() {
        return this.prefix.length + this.bytes.length + STREAM_SUFFIX.length;
    }

    copyBytesInto(buffer, offset) {
        const bytesOffset = offset + this.prefix.length;

        copyStringIntoBuffer(this.prefix, buffer, offset);
        buffer.set(this.bytes, bytesOffset);
        copyStringIntoBuffer(
            STREAM_SUFFIX,
            buffer,
            bytesOffset + this.bytes.length,
        );

        return this.sizeInBytes();
    }
}

/** Like pdf.embedJpg: resolves with a PDFImage. */
export async function embedJpeg(pdf, bytes) {
    const image = await pdf.embedJpg(bytes);

    await image.embed();

    const { dict } = pdf.context.lookup(image.ref);

    pdf.context.assign(image.ref, new JpegStream(dict, bytes));

    return image;
}
