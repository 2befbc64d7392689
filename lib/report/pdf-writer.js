import {
    mergeUint8Arrays,
    PDFCrossRefSection,
    PDFStream,
    PDFTrailer,
    PDFTrailerDict,
    typedArrayFor,
} from '@cantoo/pdf-lib';

/** Returns the strings and byte arrays of one indirect object. */
function serializeObject({ objectNumber, generationNumber }, object) {
    const header = `${objectNumber} ${generationNumber} obj\n`;

    if (!(object instanceof PDFStream)) {
        return [`${header}${object}\nendobj\n\n`];
    }

    object.updateDict();

    return [
        `${header}${object.dict}\nstream\n`,
        object.getContents(),
        '\nendstream\nendobj\n\n',
    ];
}

function serializeTrailer(context, offsetsByRef, tableOffset) {
    const table = PDFCrossRefSection.create();
    const { Root, Info } = context.trailerInfo;
    const dictionary = PDFTrailerDict.of(
        context.obj({ Size: context.largestObjectNumber + 1, Root, Info }),
    );
    const trailer = PDFTrailer.forLastCrossRefSectionOffset(tableOffset);
    const refs = [...offsetsByRef.keys()].sort(
        (first, second) => first.objectNumber - second.objectNumber,
    );

    refs.forEach((ref) => table.addEntry(ref, offsetsByRef.get(ref)));

    return `${table}\n${dictionary}\n\n${trailer}`;
}

/**
 * Streams the PDFDocument `pdf` to `writeChunk(bytes)`, with one JPEG in memory
 * at a time. pdf.save would hold every JPEG twice, and copy it byte by byte.
 */
export function createPdfWriter(pdf, writeChunk) {
    const { context } = pdf;
    const offsetsByRef = new Map();
    const pendingParts = [];
    let byteCount = 0;

    function addPart(part) {
        pendingParts.push(typedArrayFor(part));
        byteCount += part.length;
    }

    function addObject(ref, object) {
        offsetsByRef.set(ref, byteCount);
        serializeObject(ref, object).forEach(addPart);
    }

    /** Like pdf.embedJpg: resolves with a PDFImage. */
    async function writeJpeg(bytes) {
        const image = await pdf.embedJpg(bytes);

        await image.embed();
        addObject(image.ref, context.lookup(image.ref));
        context.delete(image.ref);

        // Not merged, which would copy the JPEG.
        for (const part of pendingParts.splice(0)) {
            await writeChunk(part);
        }

        return image;
    }

    /** Writes everything but the JPEGs, and resolves with the file's size. */
    async function closeDocument() {
        await pdf.flush();

        for (const [ref, object] of context.enumerateIndirectObjects()) {
            addObject(ref, object);
        }

        addPart(serializeTrailer(context, offsetsByRef, byteCount));
        await writeChunk(mergeUint8Arrays(pendingParts));

        return byteCount;
    }

    addPart(`${context.header}\n\n`);

    return { closeDocument, writeJpeg };
}
