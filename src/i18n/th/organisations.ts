import type { organisations as english } from '@/i18n/en/organisations';

export const organisations: typeof english = {
  inviteCode: 'รหัสเชิญ',
  shareInvite: 'แชร์รหัสเชิญ',
  inviteText: 'เข้าร่วม {{name}} ในแอประเบียงด้วยรหัสเชิญ {{inviteCode}}',
  welcome: {
    title: 'เข้าร่วมหรือสร้างองค์กร',
    subtitle: 'คุณเรียนหรือทำงานที่ไหน',
  },
  join: {
    tab: 'มีรหัสเชิญ',
    hint: 'รหัส 8 ตัว ขอได้จากครูหรือผู้ดูแล',
    action: 'เข้าร่วม',
  },
  create: {
    tab: 'สร้างใหม่',
    action: 'สร้างองค์กร',
  },
  types: {
    school: 'โรงเรียน',
    work: 'ที่ทำงาน',
  },
  typeDescriptions: {
    school: 'ห้องเรียน การสอบ และสมุดพก',
    work: 'งาน การเช็กอิน และการอนุมัติ',
  },
  nameLabels: {
    school: 'ชื่อโรงเรียน',
    work: 'ชื่อที่ทำงาน',
  },
  switcher: {
    title: 'องค์กรของคุณ',
    add: 'เข้าร่วมหรือสร้างองค์กรอื่น',
  },
  waiting: {
    title: 'รอการอนุมัติ',
    message: 'ส่งคำขอถึง {{name}} แล้ว คุณจะเข้าใช้งานได้ทันทีที่ได้รับอนุมัติ',
  },
  joiners: {
    title: 'คำขอเข้าร่วม',
    approve: 'อนุมัติ',
    decline: 'ปฏิเสธ',
    emptyTitle: 'ไม่มีคำขอที่รออยู่',
    emptyMessage: 'แชร์รหัสเชิญเพื่อชวนคนเข้าร่วม',
  },
  errors: {
    invite_code_invalid: 'ไม่พบรหัสเชิญนี้ โปรดตรวจสอบอีกครั้ง',
    school_login_restricted: 'บัญชีที่โรงเรียนออกให้ใช้ได้เฉพาะในโรงเรียนนั้น',
    member_unavailable: 'บางคนที่เลือกไม่ได้อยู่ในองค์กรแล้วหรือมีบทบาทอื่น',
  },
};
