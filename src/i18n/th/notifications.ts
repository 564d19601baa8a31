import type { notifications as english } from '@/i18n/en/notifications';

export const notifications: typeof english = {
  title: 'การแจ้งเตือน',
  titleWithUnread_one: 'การแจ้งเตือน ยังไม่ได้อ่าน {{count}} รายการ',
  titleWithUnread_other: 'การแจ้งเตือน ยังไม่ได้อ่าน {{count}} รายการ',
  unread: 'ยังไม่ได้อ่าน',
  markAllRead: 'อ่านทั้งหมดแล้ว',
  dueReminder: 'ครบกำหนดส่งเวลา {{time}} น.',
  empty: {
    title: 'ยังไม่มีการแจ้งเตือน',
    message: 'งานใหม่ ความคืบหน้า และคำขอ จะแสดงที่นี่',
  },
  permission: {
    title: 'เครื่องนี้ปิดการแจ้งเตือนอยู่',
    action: 'เปิด',
  },
  settings: {
    title: 'ตั้งค่าการแจ้งเตือน',
    explanation: 'เลือกเรื่องที่ให้เด้งเตือนบนโทรศัพท์ เรื่องที่ปิดไว้ยังดูได้ในแอป',
  },
  categories: {
    organisation: 'เรื่องขององค์กร',
    classes: 'ห้องเรียนและกำหนดส่ง',
    exams: 'การสอบ',
    reports: 'สมุดพก',
    portal: 'พอร์ทัลและคลังความรู้',
    chat: 'แชต',
    discover: 'ค้นพบ',
    meetings: 'การประชุมและการโทร',
    work: 'งาน แบบฟอร์ม และการอนุมัติ',
  },
};
