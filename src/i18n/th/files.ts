import type { files as english } from '@/i18n/en/files';

export const files: typeof english = {
  sources: {
    camera: 'ถ่ายรูป',
    photos: 'รูปภาพ',
    videos: 'คลังวิดีโอ',
    documents: 'ไฟล์',
  },
  uploading: 'กำลังอัปโหลด {{percent}}%',
  downloading: 'กำลังดาวน์โหลด {{percent}}%',
  retryFile: 'อัปโหลด {{name}} อีกครั้ง',
  removeFile: 'นำ {{name}} ออก',
  openWith: 'เปิดด้วยแอปอื่น',
  previewFailed: 'แสดงไฟล์นี้ในแอปไม่ได้',
  pickFailed: 'อ่านไฟล์ไม่ได้ โปรดตรวจสอบพื้นที่ว่างในเครื่องแล้วลองอีกครั้ง',
  cameraDenied: {
    title: 'อนุญาตให้ใช้กล้อง',
    message: 'หากต้องการถ่ายรูป โปรดอนุญาตให้ระเบียงใช้กล้องในการตั้งค่าของเครื่อง',
  },
  errors: {
    file_too_large: 'ไฟล์ต้องมีขนาดไม่เกิน {{maxMegabytes}} MB',
    file_empty: 'ไฟล์นี้ว่างเปล่า',
    file_unavailable: 'มีไฟล์ที่ยังอัปโหลดไม่เสร็จ โปรดแนบอีกครั้ง',
    file_unreadable: 'ไฟล์นี้เสียหายหรือเป็นชนิดที่ไม่รองรับ',
    image_too_large: 'รูปต้องมีความละเอียดไม่เกิน 64 ล้านพิกเซล',
    too_many_rows: 'ไฟล์ต้องมีไม่เกิน {{maxRows}} แถว',
  },
};
