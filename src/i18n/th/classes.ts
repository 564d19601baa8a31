import type { classes as english } from '@/i18n/en/classes';

export const classes: typeof english = {
  create: 'สร้างห้องเรียน',
  createWork: 'สร้างงาน',
  addStudents: 'เพิ่มนักเรียน',
  addCount_one: 'เพิ่ม {{count}} คน',
  addCount_other: 'เพิ่ม {{count}} คน',
  studentCount_one: '{{count}} คน',
  studentCount_other: '{{count}} คน',
  teachers: 'ครู',
  students: 'นักเรียน',
  noMembers: 'ยังไม่มีสมาชิกในห้องเรียนนี้',
  noStudents: {
    title: 'โรงเรียนยังไม่มีนักเรียน',
    action: 'เชิญนักเรียน',
  },
  tabs: {
    work: 'งาน',
    members: 'สมาชิก',
  },
  empty: {
    title: 'ยังไม่มีห้องเรียน',
    teacher: 'สร้างห้องเรียนแรกเพื่อสั่งงานและสอนออนไลน์',
    student: 'ห้องเรียนจะแสดงที่นี่เมื่อครูเพิ่มชื่อคุณ',
  },
  form: {
    name: 'ชื่อรายวิชา',
    nameHint: 'เช่น คณิตศาสตร์ 4',
    subject: 'วิชา',
    subjectHint: 'ใช้ชื่อเดียวกันทุกภาคเรียน เช่น คณิตศาสตร์',
  },
  errors: {
    class_needs_teacher: 'ห้องเรียนต้องมีครูอย่างน้อย 1 คน กรุณาเพิ่มครูคนอื่นก่อน',
    class_homeroom_unavailable: 'กรุณาเลือกห้องที่ตรงกับระดับชั้นและปีการศึกษา',
    class_resource_limit: 'เพิ่มลิงก์ได้ไม่เกิน {{limit}} รายการ',
    announcement_empty: 'พิมพ์ข้อความ หรือแนบไฟล์หรือลิงก์ก่อน',
    roll_call_in_future: 'เลือกได้เฉพาะวันนี้หรือวันที่ผ่านมาแล้ว',
    class_archived: 'ห้องเรียนนี้ถูกเก็บถาวรแล้ว จึงแก้ไขไม่ได้',
  },
};
