/** Hands content to another app. */
export interface SharingService {
  shareLink(content: { message: string; url: string }): Promise<void>;
  shareImage(content: { title: string; fileName: string; pngBase64: string }): Promise<void>;
  openDialer(phoneNumber: string): Promise<void>;
}
