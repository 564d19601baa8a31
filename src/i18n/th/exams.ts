import type { exams as english } from '@/i18n/en/exams';

export const exams: typeof english = {
  errors: {
    exam_paper_incomplete: 'ชุดข้อสอบนี้ยังไม่มีคำถาม หรือมีข้อที่ยังไม่สมบูรณ์',
    exam_paper_too_long: 'ชุดข้อสอบนี้ยาวเกินไป กรุณาแบ่งเป็นสองชุด',
    exam_paper_changed: 'มีผู้อื่นแก้ไขข้อสอบชุดนี้ระหว่างที่คุณแก้ไขอยู่',
    exam_published_incomplete: 'ข้อสอบนี้เผยแพร่อยู่ ทุกข้อจึงต้องสมบูรณ์ก่อนบันทึก',
    exam_closes_too_early: 'เวลาปิดต้องอยู่หลังเวลาเปิด',
    exam_already_started: 'มีนักเรียนเริ่มสอบแล้ว จึงเปลี่ยนเวลาทำและการสลับข้อไม่ได้',
    exam_not_open: 'ยังไม่ถึงเวลาสอบ',
    exam_closed: 'ปิดการสอบแล้ว',
    exam_no_attempts_left: 'ทำครบจำนวนครั้งแล้ว',
    exam_attempt_open: 'การสอบครั้งนี้ยังไม่เสร็จ',
    exam_no_late_answers: 'คำตอบชุดนี้ได้รับการพิจารณาแล้ว',
    exam_last_question: 'ต้องเหลือข้อที่นับคะแนนอย่างน้อยหนึ่งข้อ',
  },
};
