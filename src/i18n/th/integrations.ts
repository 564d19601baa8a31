import type { integrations as english } from '@/i18n/en/integrations';

export const integrations: typeof english = {
  title: 'เชื่อมต่อระบบงาน',
  emptyTitle: 'เชื่อมต่อระบบงานขององค์กร',
  introduction: 'ใช้คีย์ API ให้ระบบขององค์กรส่งงานเข้ามา และอ่านรายชื่อ งาน แบบฟอร์มที่อนุมัติแล้ว และชั่วโมงทำงาน',
  address: 'ที่อยู่ API: {{url}}',
  keys: 'คีย์ API',
  create: 'คีย์ API ใหม่',
  confirmCreate: 'สร้างคีย์',
  systemName: 'ชื่อระบบ',
  copy: 'คัดลอกคีย์',
  copied: 'คัดลอกคีย์แล้ว',
  lastUsed: 'ใช้ล่าสุด {{time}}',
  neverUsed: 'ยังไม่เคยใช้',
  suspended: 'ผู้สร้างไม่ใช่ผู้ดูแลแล้ว',
  revoked: 'เพิกถอนแล้ว',
  shownOnce: {
    title: 'คัดลอกคีย์เก็บไว้ตอนนี้',
    message: 'คีย์จะแสดงเพียงครั้งเดียว โปรดเก็บเป็นความลับเหมือนรหัสผ่าน',
  },
  revoke: {
    action: 'เพิกถอน',
    title: 'เพิกถอนคีย์ของ {{name}} ใช่ไหม',
    message: 'ระบบนั้นจะเชื่อมต่อไม่ได้ทันที ส่วนงานที่ส่งมาแล้วยังอยู่',
  },
};
