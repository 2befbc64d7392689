import { Image } from 'expo-image';
import { useServices } from '../../lib/store/services-context';

export function PhotoImage({ photo, ...props }) {
    const { fileStorage } = useServices();

    return (
        <Image
            source={{ uri: fileStorage.getUri(photo.filePath) }}
            // The default disk cache would outlive a deleted photo.
            cachePolicy="memory"
            recyclingKey={photo.id}
            accessibilityLabel=""
            accessibilityIgnoresInvertColors
            {...props}
        />
    );
}
