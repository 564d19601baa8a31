import type { approvals as english } from '@/i18n/en/approvals';

export const approvals: typeof english = {
  title: 'รออนุมัติ',
  approve: 'อนุมัติ',
  reject: 'ไม่อนุมัติ',
  filters: { task: 'งาน', form: 'แบบฟอร์ม', correction: 'ขอแก้ไขเวลา' },
  kinds: { task: 'งาน', form: 'แบบฟอร์ม', correction: 'แก้เวลา' },
  empty: {
    title: 'ไม่มีรายการรออนุมัติ',
    message: 'งาน แบบฟอร์ม และคำขอแก้ไขเวลาที่ส่งถึงคุณจะแสดงที่นี่',
  },
};
