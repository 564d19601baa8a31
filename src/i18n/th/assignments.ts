import type { assignments as english } from '@/i18n/en/assignments';

export const assignments: typeof english = {
  empty: 'ยังไม่มีงาน',
  due: 'กำหนดส่ง {{time}}',
  sentAt: 'ส่ง {{time}}',
  points_one: '{{count}} คะแนน',
  points_other: '{{count}} คะแนน',
  waitingCount: 'รอตรวจ {{total}}',
  yourWork: 'งานของฉัน',
  answer: 'คำตอบ',
  files: 'ไฟล์แนบ',
  submit: 'ส่งงาน',
  score: 'คะแนน',
  comment: 'ความคิดเห็น',
  status: {
    notSubmitted: 'ยังไม่ส่ง',
    submitted: 'ส่งแล้ว',
    late: 'ส่งช้า',
  },
  form: {
    heading: 'สร้างงาน',
    title: 'ชื่องาน',
    brief: 'คำสั่ง',
    dueAt: 'กำหนดส่ง',
    maxScore: 'คะแนนเต็ม',
    assign: 'มอบหมาย',
  },
  errors: {
    submission_empty: 'พิมพ์คำตอบหรือแนบไฟล์ก่อนส่ง',
    already_submitted: 'คุณส่งงานนี้ไปแล้ว',
    score_out_of_range: 'กรอกคะแนนตั้งแต่ 0 ถึง {{maxScore}}',
  },
};
