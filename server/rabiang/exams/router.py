from fastapi import APIRouter

from rabiang.exams.importing.router import router as importing_router
from rabiang.exams.routes import class_exams, papers

router = APIRouter()
router.include_router(class_exams.router)
router.include_router(papers.router)
router.include_router(importing_router)
