import type { home as english } from '@/i18n/en/home';

export const home: typeof english = {
  greeting: 'สวัสดี {{name}}',
  switchOrganisation: '{{name}} สลับองค์กร',
  today: 'วันนี้',
  waitingJoiners_one: 'มี {{count}} คนรอเข้าร่วม',
  waitingJoiners_other: 'มี {{count}} คนรอเข้าร่วม',
  emptyAgenda: {
    title: 'วันนี้ไม่มีงานค้าง',
    message: 'งานและนัดหมายใหม่จะแสดงที่นี่',
  },
  agenda: {
    assignment: 'ส่ง {{time}}',
    grading: 'รอตรวจ {{total}}',
  },
  tiles: {
    classes: 'ห้องเรียน',
    people: 'สมาชิก',
  },
};
