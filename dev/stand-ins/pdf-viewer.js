import { useEffect, useRef } from 'react';
import { renderPages } from './pdf-pages';

export function PdfViewer({ uri, onError }) {
    const containerRef = useRef(null);

    useEffect(() => {
        renderPages(uri, containerRef.current).catch(onError);
    }, [onError, uri]);

    return (
        <div
            key={uri}
            ref={containerRef}
            role="document"
            aria-label="Report pages"
            tabIndex={0}
            className="pdf-pages"
        />
    );
}
