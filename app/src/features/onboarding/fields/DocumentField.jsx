import { MAX_DOCUMENT_BYTES } from '@brolga/core/onboarding/kinds';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Image } from 'react-native';
import { hasCamera, pickDocument, pickPhoto, takePhoto } from '../../../services/device/filePicker';
import {
  Banner,
  Button,
  FieldFrame,
  Icon,
  IconButton,
  IconCircle,
  ListRow,
  ProgressBar,
  Stack,
  Text,
} from '../../../shared';
import { makeStyles, radius, space } from '../../../theme';
import { UPLOAD_KEY, uploadDocument } from '../queries';
import { useOpenForm } from './context';

const CAMERA_FAULTS = ['permission', 'camera_unavailable'];
const MEGABYTE = 1024 ** 2;

const sizeInWords = bytes =>
  bytes < MEGABYTE ? `${Math.ceil(bytes / 1024)} kB` : `${Math.ceil((10 * bytes) / MEGABYTE) / 10} MB`;

function useUpload(onUploaded) {
  const { t, application, addDocument } = useOpenForm();
  const [fraction, setFraction] = useState(null);
  const [cameraFault, setCameraFault] = useState(null);
  const { mutate, error } = useMutation({
    mutationKey: UPLOAD_KEY,
    async mutationFn({ file, failure }) {
      if (failure) throw failure;
      if (file.isWrongFormat) throw new Error(t('document.wrongFormat'));
      if (file.size > MAX_DOCUMENT_BYTES) throw new Error(t('document.tooLarge', { size: sizeInWords(file.size) }));
      setFraction(0);
      const onUploadProgress = ({ progress = 0 }) => setFraction(shown => (shown === null ? null : progress));
      const document = await uploadDocument(application, file, { onUploadProgress });
      addDocument({ ...document, preview: document.content_type.startsWith('image/') && file.preview });
      onUploaded(document.id);
    },
    onSettled(_document, _error, { file }) {
      setFraction(null);
      file?.discard();
    },
  });

  const takeFrom = pick =>
    pick().then(
      file => file && mutate({ file }),
      failure =>
        pick === takePhoto && CAMERA_FAULTS.includes(failure.code) ? setCameraFault(failure.code) : mutate({ failure }),
    );
  return { takeFrom, fraction, cameraFault, error };
}

function Sources({ isPhoto, takeFrom, cameraFault }) {
  const { t } = useOpenForm();
  const photos = hasCamera ? { ...(!cameraFault && { camera: takePhoto }), library: pickPhoto } : {};
  const sources = isPhoto ? { ...photos, file: pickDocument } : { file: pickDocument, ...photos };
  return (
    <>
      {cameraFault ? (
        <Banner
          icon="camera-off-outline"
          title={t(`document.noCamera.${cameraFault}`)}
          message={t('document.noCamera.message')}
        />
      ) : (
        <Stack align="center" gap={space.xs}>
          <Icon name={isPhoto ? 'card-account-details-outline' : 'file-document-outline'} size={36} tone="muted" />
          <Text variant="small" tone="muted">
            {t('document.formats')}
          </Text>
        </Stack>
      )}
      <Stack gap={2}>
        {Object.entries(sources).map(([source, pick], index) => (
          <Button
            key={source}
            title={t(`document.${source}`)}
            size="medium"
            variant={index === 0 ? 'secondary' : 'plain'}
            onPress={() => takeFrom(pick)}
          />
        ))}
      </Stack>
    </>
  );
}

/** Uploads a file as soon as it is chosen, and keeps its id in the form. A failure leaves the form as it was. */
export function DocumentField({ name, isPhoto, ...given }) {
  const { t, field, documentOf } = useOpenForm();
  const styles = useStyles();
  const { label, value, onChange, error, attempt } = { ...field(name), ...given };
  const uploading = useUpload(onChange);
  const document = documentOf(value);

  return (
    <FieldFrame label={label} error={uploading.error?.message ?? error} attempt={attempt}>
      <Stack role="group" aria-label={label} style={document ? styles.filled : styles.empty}>
        {document && (
          <ListRow
            clip
            padded={false}
            leading={
              document.preview ? (
                <Image aria-hidden source={{ uri: document.preview }} style={styles.preview} />
              ) : (
                <IconCircle icon="file-check-outline" tone="gain" fill="gainTint" />
              )
            }
            title={document.name}
            subtitle={t('document.uploaded', { size: sizeInWords(document.size) })}
            action={
              <IconButton
                icon="trash-can-outline"
                label={t('document.remove', { label })}
                onPress={() => onChange('')}
              />
            }
          />
        )}
        {!document && uploading.fraction === null && <Sources isPhoto={isPhoto} {...uploading} />}
        {!document && uploading.fraction !== null && (
          <>
            <Text tone="muted">{t('document.uploading')}</Text>
            <ProgressBar label={t('document.uploading')} value={uploading.fraction} total={1} />
          </>
        )}
      </Stack>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  empty: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  filled: { paddingLeft: space.md, paddingRight: space.xs, borderRadius: radius.card, backgroundColor: colors.panel },
  preview: { width: 76, height: 48, borderRadius: radius.chip },
}));
