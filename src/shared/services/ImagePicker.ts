export type ImageSource = 'camera' | 'library';

export interface PickedImage {
  /** Shows the image in an Image component. */
  uri: string;
  /** Appends the image's file to a multipart form. */
  appendTo(form: FormData, fieldName: string): void;
}

export type ImagePickerResult =
  | { status: 'picked'; image: PickedImage }
  | { status: 'cancelled' | 'denied' | 'failed' };

export interface ImagePicker {
  pickImage(source: ImageSource): Promise<ImagePickerResult>;
}
